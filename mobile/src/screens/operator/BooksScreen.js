import { toIstMonth } from '@dasti/domain/istDates';
import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildTaxDocumentsQuery } from '../../api/queries/operator';
import FileButton from '../../components/files/FileButton';
import MonthSummary from '../../components/operator/books/MonthSummary';
import TaxDocumentCard from '../../components/operator/books/TaxDocumentCard';
import DataList from '../../components/ui/DataList';
import DataState from '../../components/ui/DataState';
import MonthSwitcher from '../../components/ui/MonthSwitcher';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import { joinListAndTotals } from '../../hooks/server/joinListAndTotals';
import { useCommandQuery } from '../../hooks/server/useCommandQuery';
import { useLiveList } from '../../hooks/server/useLiveList';
import { useServerNow } from '../../hooks/time/useServerNow';

export default function BooksScreen() {
  const { t } = useTranslation('operator');
  const currentMonth = toIstMonth(useServerNow());
  const [month, setMonth] = useState(currentMonth);
  const taxDocuments = useLiveList(buildTaxDocumentsQuery(month));
  // Not `useLiveTotals`, which would sum the month's ledger again for every advocate's invoice.
  const books = useCommandQuery('books.getMonth', { month }, { persist: true });
  useFocusEffect(books.retry);
  const { list, totals } = joinListAndTotals(taxDocuments, books);

  const header = (
    <>
      <MonthSwitcher month={month} maxMonth={currentMonth} onChange={setMonth} />
      <DataState query={totals} skeletonShape="detail" compact>
        {(data) => <MonthSummary books={data} />}
      </DataState>
      <Row justify="space-between" wrap>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('books.register')}
        </Text>
        <FileButton
          icon="download-outline"
          commandName="paperwork.getStatementLink"
          input={{ month }}
          title={t('books.exportRegister')}
        />
      </Row>
    </>
  );

  return (
    <Screen scroll={false} cachedAt={books.cachedAt}>
      <DataList
        list={list}
        header={header}
        renderItem={({ item }) => <TaxDocumentCard key={item.id} taxDocument={item} />}
        empty={{
          icon: 'document-text-outline',
          title: t('books.emptyTitle'),
          message: t('books.emptyMessage'),
        }}
      />
    </Screen>
  );
}
