import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, space, typography } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Labelled } from './Labelled';
import { Row } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  suffix?: string;
  ref?: Ref<TextInput>;
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    paddingHorizontal: space.md,
  },
  focused: {
    borderColor: colors.brandText,
    boxShadow: `0 0 0 1px ${colors.brandText}`,
  },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 112,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
}));

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  suffix,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled label={hideLabel ? undefined : label} hint={hint} error={error}>
      <Row
        style={[
          styles.box,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          focused && Boolean(error) && styles.focusedInvalid,
        ]}
      >
        {icon && <Icon name={icon} color="secondary" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.secondary}
          {...input}
          style={[styles.input, input.multiline && styles.multiline]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix !== undefined && <Text color="secondary">{suffix}</Text>}
      </Row>
    </Labelled>
  );
}
