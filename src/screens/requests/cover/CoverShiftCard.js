import { useTranslation } from 'react-i18next';

import { Card, Notice } from '../../../components';
import { ShiftStaffingPill } from '../../../components/shifts';
import { ShiftHeading } from '../ShiftHeading';

/** The shift that needs cover, and why. */
export function CoverShiftCard({ shift, displacingLeave, absentMemberNames, coverRequest }) {
  const { t } = useTranslation();
  const causes = [
    ...displacingLeave.map(({ type, memberName }) =>
      t('findCover.off', { context: type, memberName }),
    ),
    ...absentMemberNames.map((memberName) => t('findCover.partlyOff', { memberName })),
  ];
  return (
    <Card>
      <ShiftHeading shift={shift} pill={<ShiftStaffingPill shift={shift} />} />
      {causes.length > 0 && (
        <Notice tone="neutral" icon="account-off-outline" message={causes.join('\n')} />
      )}
      {coverRequest && (
        <Notice icon="account-switch" message={t('findCover.replacing', coverRequest)} />
      )}
    </Card>
  );
}
