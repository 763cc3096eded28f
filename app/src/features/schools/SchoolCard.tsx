import type { SchoolDetails } from '@attendance/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { joinDetails } from '../../i18n/useFormatters';
import { IconButton } from '../../ui/Button';
import { FormDialog } from '../../ui/form/FormDialog';
import { HeroCard } from '../../ui/layout/Card';
import { Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { LANGUAGE_NAMES } from '../auth/languageOptions';
import { useSchoolsMessages, useTimeZoneName } from './messages';
import { SchoolFields } from './SchoolFields';
import { useSchoolUpdateForm } from './useSchoolUpdateForm';

function SchoolDialog({ school, onClose }: { school: SchoolDetails; onClose: () => void }): ReactElement {
  const t = useSchoolsMessages();
  const form = useSchoolUpdateForm(school, onClose);
  return (
    <FormDialog title={t('editSchool')} form={form} onClose={onClose}>
      <SchoolFields form={form} isTimeZoneLocked={school.hasClasses} />
    </FormDialog>
  );
}

export function SchoolCard({ school }: { school: SchoolDetails }): ReactElement {
  const t = useSchoolsMessages();
  const getTimeZoneName = useTimeZoneName();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <HeroCard>
      <Text variant="heading" color="onHero">
        {school.name}
      </Text>
      <Row gap="md" justify="space-between">
        <Text variant="secondary" color="onHeroMuted">
          {`${joinDetails(LANGUAGE_NAMES[school.language], 'PLN')}\n${getTimeZoneName(school.timeZone)}`}
        </Text>
        <IconButton
          variant="highlight"
          icon={Pencil}
          label={t('editSchool')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && <SchoolDialog school={school} onClose={() => setIsEditing(false)} />}
    </HeroCard>
  );
}
