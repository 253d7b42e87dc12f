import { useStackNavigation } from '../../../core/navigation/routes';
import { useUserSelector } from '../../../core/store/storeHooks';
import { formatMoney } from '../../../domain/common/numberFormat';
import { joinNonEmpty } from '../../../domain/common/text';
import type { Article } from '../../../domain/masterData/article';
import { AppText } from '../../../shared/components/basic/AppText';
import { StatusPill } from '../../../shared/components/basic/StatusPill';
import type { TableColumn } from '../../../shared/components/lists/tableColumns';
import { useProfile } from '../../session/data/sessionContext';
import { RecordListPage } from '../components/RecordListPage';
import { selectArticles } from '../data/masterDataSelectors';

function ArticlePrice({ price }: Pick<Article, 'price'>) {
  const { currency } = useProfile().company;
  return price === null ? (
    <StatusPill tone="warning" icon="alert-outline" label="No price" />
  ) : (
    <AppText variant="smallStrong">{formatMoney(price, currency)}</AppText>
  );
}

const COLUMNS: TableColumn<Article>[] = [
  { key: 'name', header: 'Name', flex: 2, isEmphasized: true, getValue: article => article.name },
  { key: 'number', header: 'Number', getValue: article => article.articleNumber },
  { key: 'unit', header: 'Unit', width: 72, getValue: article => article.unit },
  {
    key: 'price',
    header: 'Price',
    width: 100,
    isNumeric: true,
    getValue: article => article.price,
    renderCell: article => <ArticlePrice price={article.price} />,
  },
];

function getArticleSearchText({ name, articleNumber }: Article): string {
  return joinNonEmpty([name, articleNumber], ' ');
}

export function ArticleListScreen() {
  const navigation = useStackNavigation();
  return (
    <RecordListPage
      entityType="articles"
      records={useUserSelector(selectArticles)}
      columns={COLUMNS}
      getSearchText={getArticleSearchText}
      describeRecord={article => ({
        icon: 'package-variant-closed',
        title: article.name,
        subtitle: joinNonEmpty([article.articleNumber, article.unit]),
        trailing: <ArticlePrice price={article.price} />,
      })}
      onRecordPress={article => navigation.navigate('ArticleForm', { articleId: article.id })}
      onAdd={() => navigation.navigate('ArticleForm')}
    />
  );
}
