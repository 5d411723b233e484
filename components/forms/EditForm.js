import { View } from "react-native";
import { useEditForm } from "../../hooks/useItemForm";
import { useWords } from "../../hooks/useWords";
import ConfirmedButton from "./ConfirmedButton";
import FormPage from "./FormPage";
import HabitFields from "./HabitFields";
import TaskFields from "./TaskFields";

export default function EditForm({ kind, item, isDeleted }) {
  const { t } = useWords();
  const form = useEditForm(kind, item, isDeleted);
  const name = item.title ?? item.name;

  return (
    <FormPage form={form} title={t(`form.${kind}.edit`)}>
      {kind === "task" ? <TaskFields form={form} /> : <HabitFields form={form} />}
      <View className="mt-4 flex-row flex-wrap gap-gap">
        {kind === "habit" && !item.archived ? (
          <ConfirmedButton
            testID="form-archive"
            variant="secondary"
            title={t("form.archive")}
            question={t("form.archiveTitle", { name })}
            body={t("form.archiveBody")}
            onConfirm={form.archive}
            className="grow basis-32"
          />
        ) : null}
        <ConfirmedButton
          testID="form-delete"
          variant="danger"
          title={t("common.delete")}
          question={t("form.deleteTitle", { name })}
          body={t(`form.${kind}.deleteBody`)}
          onConfirm={form.remove}
          className="grow basis-32"
        />
      </View>
    </FormPage>
  );
}
