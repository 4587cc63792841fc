import { ListRow } from '../../components';

export function SettingsRow({ title, subtitle, ...rowProps }) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      {...rowProps}
    />
  );
}
