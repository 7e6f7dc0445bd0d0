import { useTranslation } from 'react-i18next';
import { LicenseSheet } from '../../components/about/LicenseSheet';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { VirtualList } from '../../components/common/VirtualList';
import licenses from '../../data/json/licenses.json';
import { useOpenSheet } from '../../hooks/useSheet';

export function LibrariesScreen() {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  return (
    <Screen title={t('backup.about.credits.libraries')} isScrollable={false}>
      <VirtualList
        sections={[{ key: 'libraries', data: licenses.libraries }]}
        renderRow={({ id, license, text }) => (
          <ListRow
            testID={`library-${id}`}
            title={id}
            subtitle={license}
            onPress={() => openSheet(<LicenseSheet title={id} subtitle={license} text={text} />)}
          />
        )}
      />
    </Screen>
  );
}
