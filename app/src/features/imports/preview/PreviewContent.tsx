import { FAMILY_FIELDS, FAMILY_HEADINGS, formatGroupChoices, parseGroupChoices } from '@attendance/contract';
import type { FamilyImportOptions, FamilyImportPreview, GroupChoice } from '@attendance/contract';
import { useState, type ReactElement } from 'react';
import { useCommonMessages } from '../../../i18n/commonMessages';
import { useLanguage } from '../../../i18n/defineMessages';
import { Notice } from '../../../ui/Notice';
import { ColumnsSection } from '../../spreadsheets/ColumnsSection';
import { RowListSection } from '../../spreadsheets/RowListSection';
import { TableSourceSection } from '../../spreadsheets/TableSourceSection';
import type { TableFile } from '../../spreadsheets/useTableFile';
import { ProblemSections } from '../problems/ProblemSections';
import { TotalsPanel } from '../TotalsPanel';
import { ImportedChildRow } from './ImportedChildRow';
import { ImportedGroupRow } from './ImportedGroupRow';
import { usePreviewMessages } from './messages';
import { QuestionSection } from './QuestionSection';

interface PreviewContentProps {
  file: TableFile;
  preview: FamilyImportPreview;
  options: Partial<FamilyImportOptions>;
  onChange: (changedOptions: Partial<FamilyImportOptions>) => void;
  onChooseFile: () => Promise<void>;
}

export function PreviewContent({
  file,
  preview,
  options,
  onChange,
  onChooseFile,
}: PreviewContentProps): ReactElement {
  const t = usePreviewMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const { layout, columnProblem, totals } = preview;
  // The list stays after the required columns are assigned, so that the optional ones can follow.
  const [hadColumnProblem] = useState(columnProblem !== null);
  const fieldOptions = FAMILY_FIELDS.map((value) => ({ value, label: FAMILY_HEADINGS[value][language] }));
  const columnsProps = { layout, fieldOptions, options, onChange };

  function chooseGroup(choiceKey: string, choice: GroupChoice): void {
    onChange({
      groupChoices: formatGroupChoices(parseGroupChoices(options.groupChoices).set(choiceKey, choice)),
    });
  }

  return (
    <>
      <TableSourceSection file={file} onChooseFile={onChooseFile} {...columnsProps} />
      {columnProblem !== null && <Notice tone="warning" title={t(columnProblem)} />}
      {(hadColumnProblem || columnProblem !== null) && <ColumnsSection {...columnsProps} />}
      {preview.questions.map((question) => (
        <QuestionSection
          key={question.name}
          question={question}
          selectedAnswer={options[question.name]}
          onSelect={(answer) => onChange({ [question.name]: answer })}
        />
      ))}
      {columnProblem === null && <TotalsPanel title={t('preview')} totals={totals} />}
      <ProblemSections preview={preview} />
      <RowListSection
        title={common('groups')}
        description={t('groupsHint')}
        items={preview.groups}
        renderRow={(group) => (
          <ImportedGroupRow group={group} onChoose={(choice) => chooseGroup(group.choiceKey, choice)} />
        )}
      />
      <RowListSection
        title={t('newChildren')}
        items={preview.children}
        totalCount={totals.childCount}
        renderRow={(child) => <ImportedChildRow child={child} />}
      />
    </>
  );
}
