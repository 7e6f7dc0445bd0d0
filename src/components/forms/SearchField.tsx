import styled from 'styled-components/native';
import { t } from '../../i18n';
import { spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { FieldBox } from './Field';
import { MAX_NAME_LENGTH } from './formSchemas';
import { TextInput } from './TextInput';

type SearchFieldProps = {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  testID?: string;
};

const Container = styled(FieldBox)`
  padding-left: ${spacing.md}px;
`;

export function SearchField({ placeholder, value, onChange, testID }: SearchFieldProps) {
  return (
    <Container $borderColor="raised">
      <Icon name="search-outline" color="muted" />
      <TextInput
        testID={testID}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="muted"
          label={t('common.clearField', { label: t('common.search') })}
          onPress={() => onChange('')}
        />
      )}
    </Container>
  );
}
