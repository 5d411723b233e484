import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { goBack } from "../../hooks/navigation";
import { useWords } from "../../hooks/useWords";
import IconButton from "./IconButton";
import Screen from "./Screen";
import Txt from "./Txt";

/** Every page but the board: Back, an `action` opposite it, a scrolling body and a pinned `footer`. */
export default function Page({ title, subtitle, action, footer, children }) {
  const { t } = useWords();
  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="w-full max-w-pageWidth flex-1 self-center">
          <View className="flex-row items-center justify-between px-1 pt-2">
            <IconButton icon={ChevronLeft} label={t("common.back")} onPress={goBack} />
            {action}
          </View>
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-4 px-margin pb-6 pt-1">
              <View>
                <Txt variant="title" role="heading">
                  {title}
                </Txt>
                {subtitle ? <Txt tone="secondary">{subtitle}</Txt> : null}
              </View>
              {children}
            </View>
          </ScrollView>
          {footer ? <View className="gap-2 px-margin py-3">{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}
