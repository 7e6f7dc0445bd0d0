import { LicenseSheet } from '../../components/about/LicenseSheet';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { VirtualList } from '../../components/common/VirtualList';
import licenses from '../../data/json/licenses.json';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';

export function LibrariesScreen() {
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
