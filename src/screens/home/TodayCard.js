import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeroCard, Meter } from '../../components';
import { spacing } from '../../constants/theme';
import { useSession, useToday } from '../../hooks';
import { formatLongDate, joinDetails } from '../../utils';
import { HeroHeading } from './HeroHeading';

export function TodayCard({ summary }) {
  const { t } = useTranslation();
  const { editableDepartments, sitesById } = useSession();
  const today = useToday();
  const { requiredCount, filledCount, vacancyCount, onShiftCount } = summary;
  const siteIds = uniq(editableDepartments.map((department) => department.siteId));
  const siteLabel =
    siteIds.length === 1
      ? sitesById[siteIds[0]].name
      : t('home.siteCount', { count: siteIds.length });
  const caption = joinDetails(formatLongDate(today), siteLabel);

  if (requiredCount === 0) {
    return (
      <HeroCard>
        <HeroHeading
          caption={caption}
          headline={t('home.noShiftsToday')}
          detail={t('home.noShiftsTodayDetail')}
        />
      </HeroCard>
    );
  }
  return (
    <HeroCard>
      <HeroHeading
        caption={caption}
        pillLabel={t('home.onShiftNow', { count: onShiftCount })}
        headline={
          vacancyCount > 0 ? t('home.peopleShort', { count: vacancyCount }) : t('home.fullyStaffed')
        }
        detail={t('home.placesFilled', { filledCount, count: requiredCount })}
      />
      <Meter tone="hero" ratio={filledCount / requiredCount} height={8} style={styles.meter} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  meter: { marginTop: spacing.xs },
});
