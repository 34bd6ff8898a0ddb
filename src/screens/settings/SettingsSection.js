import { Overline } from '../../components/AppText.js';
import { Column } from '../../components/Stack.js';

export function SettingsSection({ title, children }) {
  return (
    <Column gap="sm">
      <Overline role="heading">{title}</Overline>
      {children}
    </Column>
  );
}
