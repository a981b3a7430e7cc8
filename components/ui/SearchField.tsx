import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

/** A search input with a clear button. `label` is also its placeholder. */
export function SearchField({ trailing, ...inputProps }: Omit<InputBoxProps, 'leading'>) {
  const { t } = useTranslation();
  const clearText = () => inputProps.onChangeText('');

  return (
    <InputBox
      role="searchbox"
      placeholder={inputProps.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
      leading={<Icon icon={Search} color="textSecondary" />}
      trailing={
        <>
          {trailing}
          {inputProps.value !== '' && (
            <IconButton
              icon={X}
              label={t('actions.clearText')}
              variant="plain"
              color="textSecondary"
              onPress={clearText}
            />
          )}
        </>
      }
    />
  );
}
