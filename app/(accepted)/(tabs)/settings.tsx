import { TabPage } from '@/components/navigation/Page';
import { SettingsMenu } from '@/components/settings/SettingsMenu';

export default function Settings() {
  return (
    <TabPage title="Settings">
      <SettingsMenu />
    </TabPage>
  );
}
