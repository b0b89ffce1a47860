import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../constants/theme';
import InputBox from './form/InputBox';
import IconButton from './IconButton';

export default function SearchField({ value, onChangeText, placeholder, style, ...inputProps }) {
  const { t } = useTranslation();
  // A sheet's portal delivers `value` one render late, which would reset the caret while typing.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChangeText(nextText) {
    setText(nextText);
    onChangeText(nextText);
  }

  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      icon="search"
      value={text}
      onChangeText={handleChangeText}
      placeholder={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={[styles.box, style]}
      {...inputProps}
    >
      {Boolean(text) && (
        <IconButton
          variant="plain"
          icon="close-circle"
          size={40}
          label={t('common:clearSearch')}
          onPress={() => handleChangeText('')}
        />
      )}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  box: { borderColor: colors.border },
});
