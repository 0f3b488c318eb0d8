import { setStringAsync } from "expo-clipboard";

import { UserError } from "../services/errors";

export async function copyText(text: string) {
  if (!(await setStringAsync(text))) throw new UserError("The text couldn't be copied. Select it and copy it by hand.");
}
