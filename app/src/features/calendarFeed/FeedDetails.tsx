import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useApiWrite } from '../../api/useApiWrite';
import { Button } from '../../ui/Button';
import { CopyButton } from '../../ui/CopyButton';
import { Card } from '../../ui/layout/Card';
import { Columns } from '../../ui/layout/Columns';
import { Section } from '../../ui/layout/Section';
import { Row, Stack } from '../../ui/layout/Stack';
import { List } from '../../ui/list/List';
import { ListRow } from '../../ui/list/ListRow';
import { Notice } from '../../ui/Notice';
import { requestConfirmation, showToast } from '../../ui/overlay/overlayStore';
import { Text } from '../../ui/Text';
import { useCalendarFeedMessages } from './messages';

const GOOGLE_SUBSCRIPTION_URL = 'https://calendar.google.com/calendar/render?cid=';

export function FeedDetails({ url }: { url: string }): ReactElement {
  const t = useCalendarFeedMessages();
  const write = useApiWrite();
  const webcalUrl = url.replace(/^https?:/, 'webcal:');

  function openSubscription(subscriptionUrl: string): Promise<unknown> {
    return Linking.openURL(subscriptionUrl).catch(() => showToast(t('noCalendarApp')));
  }

  function confirmRevocation(title: string, confirmLabel: string): Promise<boolean> {
    return requestConfirmation({ title, message: t('revocationMessage'), confirmLabel, isDestructive: true });
  }

  async function replaceAddress(): Promise<void> {
    if (await confirmRevocation(t('replaceTitle'), t('replaceAddress'))) {
      await write('createCalendarFeed', {});
    }
  }

  async function revokeAddress(): Promise<void> {
    if (await confirmRevocation(t('turnOffTitle'), t('turnOff'))) {
      await write('revokeCalendarFeed', {});
    }
  }

  return (
    <>
      <List>
        <ListRow
          icon={CalendarPlus}
          title={t('addToGoogle')}
          onPress={() => openSubscription(GOOGLE_SUBSCRIPTION_URL + encodeURIComponent(webcalUrl))}
        />
        <ListRow
          icon={CalendarPlus}
          title={t('addToCalendarApp')}
          onPress={() => openSubscription(webcalUrl)}
        />
      </List>
      <Section title={t('address')} description={t('addressHint')}>
        <Card>
          <Row>
            <Stack fills>
              <Text variant="caption" color="muted" selectable>
                {url}
              </Text>
            </Stack>
            <CopyButton name={t('address')} value={url} />
          </Row>
        </Card>
      </Section>
      <Notice tone="neutral" title={t('delayTitle')} message={t('delayMessage')} />
      <Columns minColumnWidth={150} gap="sm">
        <Button label={t('replaceAddress')} onPress={replaceAddress} />
        <Button variant="destructive" label={t('turnOff')} onPress={revokeAddress} />
      </Columns>
    </>
  );
}
