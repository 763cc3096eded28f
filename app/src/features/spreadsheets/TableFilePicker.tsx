import { TABLE_LIMITS } from '@attendance/contract';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { useSpreadsheetsMessages } from './messages';

interface TableFilePickerProps {
  title: string;
  message: string;
  onChooseFile: () => Promise<void>;
}

export function TableFilePicker({ title, message, onChooseFile }: TableFilePickerProps): ReactElement {
  const t = useSpreadsheetsMessages();
  return (
    <HeroCard>
      <Text variant="title" color="onHero" headingLevel={2}>
        {title}
      </Text>
      <Text color="onHero">{message}</Text>
      <Button variant="highlight" icon={FileUp} label={t('chooseFile')} onPress={onChooseFile} />
      <Text variant="caption" color="onHeroMuted" align="center">
        {t('limits', TABLE_LIMITS)}
      </Text>
    </HeroCard>
  );
}
