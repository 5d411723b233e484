import { useState } from "react";
import Button from "../ui/Button";
import Confirm from "../ui/Confirm";

export default function ConfirmedButton({ title, question, body, onConfirm, ...props }) {
  const [isAsking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    onConfirm();
  }

  return (
    <>
      <Button title={title} onPress={() => setAsking(true)} {...props} />
      {isAsking ? (
        <Confirm
          title={question}
          body={body}
          action={title}
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}
