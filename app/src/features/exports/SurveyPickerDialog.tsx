import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useApiPagedQuery } from '../../api/useApiQuery';
import { useFormatters } from '../../i18n/useFormatters';
import { ListRow } from '../../ui/list/ListRow';
import { PagedList } from '../../ui/list/VirtualList';
import { Dialog } from '../../ui/overlay/Dialog';
import { useExportsMessages } from './messages';
import { SurveyExportDialog, type ExportedSurvey } from './SurveyExportDialog';

/** Lets the admin choose a survey, then opens its export. */
export function SurveyPickerDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useExportsMessages();
  const { formatDate } = useFormatters();
  const query = useApiPagedQuery('listPosts', { type: 'survey' });
  const [survey, setSurvey] = useState<ExportedSurvey | null>(null);
  if (survey) {
    return <SurveyExportDialog survey={survey} onClose={onClose} />;
  }
  return (
    <Dialog title={t('chooseSurvey')} scrolls={false} onClose={onClose}>
      <PagedList
        query={query}
        getKey={({ id }) => id}
        empty={{ icon: ListChecks, title: t('noSurveys'), message: t('noSurveysHint') }}
        renderRow={(post) => (
          <ListRow
            title={post.title}
            subtitle={formatDate(post.publishedDate)}
            onPress={() => setSurvey(post)}
          />
        )}
      />
    </Dialog>
  );
}
