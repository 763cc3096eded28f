import type { Language } from '@attendance/contract';
import type { ReactElement } from 'react';
import { useApiWrite } from '../../api/useApiWrite';
import { useCommonMessages } from '../../i18n/commonMessages';
import { usePreferences } from '../../preferences';
import { useAccount } from '../../session/useSession';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { SwitchRow } from '../../ui/controls/SwitchRow';
import { Columns } from '../../ui/layout/Columns';
import { Section } from '../../ui/layout/Section';
import { List } from '../../ui/list/List';
import { showErrorToast } from '../../ui/overlay/overlayStore';
import { LANGUAGE_OPTIONS } from '../auth/languageOptions';
import { useAccountMessages } from './messages';

const THEMES = ['system', 'light', 'dark'] as const;

export function PreferenceSections(): ReactElement {
  const t = useAccountMessages();
  const common = useCommonMessages();
  const write = useApiWrite();
  const preferences = usePreferences();
  const account = useAccount();

  /** The device stores the interface language, and the account the language of mail and notifications. */
  function selectLanguage(language: Language): void {
    usePreferences.setState({ language });
    write('updateMailPreferences', { language }).catch(showErrorToast);
  }

  return (
    <>
      <Columns minColumnWidth={280} gap="lg">
        <Section title={common('language')}>
          <SegmentedControl
            label={common('language')}
            options={LANGUAGE_OPTIONS}
            value={preferences.language}
            onChange={selectLanguage}
          />
        </Section>
        <Section title={t('theme')}>
          <SegmentedControl
            label={t('theme')}
            options={THEMES.map((value) => ({ value, label: t(value) }))}
            value={preferences.theme}
            onChange={(theme) => usePreferences.setState({ theme })}
          />
        </Section>
      </Columns>
      <List>
        <SwitchRow
          label={t('postMail')}
          description={t('postMailHint')}
          isOn={account.isPostMailEnabled}
          onChange={(isPostMailEnabled) => write('updateMailPreferences', { isPostMailEnabled })}
        />
      </List>
    </>
  );
}
