import debounce from "lodash.debounce";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { radii, sizes, spacing, typography } from "@/constants/theme";
import { useLatestCallback } from "@/hooks/useLatestCallback";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { limits } from "@/lib/validation/limits.gen";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

const SEARCH_DEBOUNCE_MS = 300;

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  /** The applied search text. Changing it, as Clear filters does, replaces the typed text. */
  value: string;
  /** Receives the trimmed text after a pause in typing, or at once on submit and clear. */
  onSearch: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  placeholder,
  value,
  onSearch,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation("common");
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [text, setText] = useState(value);
  const [isFocused, setIsFocused] = useState(false);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== text.trim()) setText(value);
  }

  const applySearch = useLatestCallback(onSearch);
  const [scheduleSearch] = useState(() => debounce(applySearch, SEARCH_DEBOUNCE_MS));
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  function changeText(nextText: string): void {
    setText(nextText);
    scheduleSearch(nextText.trim());
    if (nextText === "") scheduleSearch.flush();
  }

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance={isDark ? "dark" : "light"}
        value={text}
        maxLength={limits.Query.maxLength}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={changeText}
        onSubmitEditing={() => scheduleSearch.flush()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {text !== "" && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t("search.clear")}
          onPress={() => changeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    width: "100%",
    minHeight: sizes.control,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.gap,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
