import { idCardErrors, type IdHolder } from '@attendance/contract';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ApiError } from '../../api/apiError';
import { useCommonMessages } from '../../i18n/commonMessages';
import { useErrorText } from '../../i18n/useErrorText';
import { HeroValue } from '../../ui/HeroValue';
import { Icon, type IconSource } from '../../ui/Icon';
import { Card } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme/colors';
import { useTheme } from '../../ui/theme/useTheme';
import { IdCardView } from './IdCardView';
import { useIdCardMessages } from './messages';

interface VerdictProps {
  tone: Tone;
  icon: IconSource;
  title: string;
  message?: string;
}

function Verdict({ tone, icon, title, message }: VerdictProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card role="alert" style={{ alignItems: 'center', backgroundColor: colors[`${tone}Tint`] }}>
      <Icon source={icon} color={tone} size={48} />
      <Text variant="heading" color={tone} align="center">
        {title}
      </Text>
      {message ? <Text align="center">{message}</Text> : null}
    </Card>
  );
}

export function AcceptedScan({ holder }: { holder: IdHolder }): ReactElement {
  const t = useIdCardMessages();
  const common = useCommonMessages();
  return (
    <>
      <Verdict tone="positive" icon={ShieldCheck} title={t('valid')} />
      <IdCardView name={holder.name} role={holder.role} photoPath={holder.photoPath}>
        {holder.groupNames.length > 0 && (
          <HeroValue label={common('groups')} value={holder.groupNames.join(', ')} />
        )}
        {holder.childNames.length > 0 && (
          <HeroValue label={common('children')} value={holder.childNames.join(', ')} />
        )}
      </IdCardView>
    </>
  );
}

export function FailedScan({ error }: { error: unknown }): ReactElement {
  const t = useIdCardMessages();
  const message = useErrorText()(error);
  const isRefusal = error instanceof ApiError && error.code in idCardErrors;
  return isRefusal ? (
    <Verdict tone="negative" icon={ShieldX} title={t('invalid')} message={message} />
  ) : (
    <Verdict tone="warning" icon={TriangleAlert} title={t('notChecked')} message={message} />
  );
}
