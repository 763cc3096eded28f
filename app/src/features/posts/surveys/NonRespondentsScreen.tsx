import type { NonRespondent } from '@attendance/contract';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery, useApiQuery } from '../../../api/useApiQuery';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { formatPhone, joinDetails } from '../../../i18n/useFormatters';
import { useScreenParams } from '../../../navigation/useScreenNavigation';
import { IconButton } from '../../../ui/Button';
import { ContactButtons } from '../../../ui/ContactButtons';
import { ListRow } from '../../../ui/list/ListRow';
import { PagedList } from '../../../ui/list/VirtualList';
import { Screen } from '../../../ui/screen/Screen';
import { useSurveyMessages } from './messages';
import { RecordAnswersDialog } from './RecordAnswersDialog';

export function NonRespondentsScreen(): ReactElement {
  const t = useSurveyMessages();
  const common = useCommonMessages();
  const { postId } = useScreenParams<'NonRespondents'>();
  const { data: post } = useApiQuery('getPost', { postId });
  const query = useApiPagedQuery('listNonRespondents', { postId });
  const [selectedGuardian, setSelectedGuardian] = useState<NonRespondent | null>(null);
  const isSurveyOpen = post !== undefined && !post.isSurveyClosed && !post.isWithdrawn;

  function renderRow(person: NonRespondent): ReactElement {
    const { name, role, phone, email, hasLogin } = person;
    return (
      <ListRow
        title={name}
        subtitle={joinDetails(hasLogin ? common(role) : t('noLogin'), phone && formatPhone(phone))}
        actions={
          <>
            {isSurveyOpen && !hasLogin && (
              <IconButton
                icon={ClipboardPen}
                label={t('recordAnswers', { name })}
                onPress={() => setSelectedGuardian(person)}
              />
            )}
            <ContactButtons name={name} phone={phone} email={phone ? null : email} />
          </>
        }
      />
    );
  }

  return (
    <Screen title={t('nonRespondents')} subtitle={post?.title} scrolls={false}>
      <PagedList
        query={query}
        getKey={(person) => person.id}
        renderRow={renderRow}
        empty={{ icon: CheckCheck, title: t('everyoneAnswered') }}
      />
      {post && selectedGuardian && (
        <RecordAnswersDialog
          post={post}
          guardian={selectedGuardian}
          onClose={() => setSelectedGuardian(null)}
        />
      )}
    </Screen>
  );
}
