import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useRootNavigation } from '@/navigation/root-stack';

export function BlockedPeopleRow() {
  const { t } = useTranslation('inbox');
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon="account-cancel-outline"
      title={t('blocks.title')}
      onPress={() => navigation.navigate('BlockedPeople')}
    />
  );
}
