import { useNavigation } from "@react-navigation/native";

import { useCurrency } from "../../hooks/money/useMoneyView";
import { useSetting } from "../../hooks/useSettings";
import { currencyName } from "../../services/money/currencies";
import { joinCaption } from "../../services/text";
import { Choice } from "../Choice";
import { PickerField } from "../Field";
import { Section } from "../Section";

const CONSENTS = [
  { value: "nonPersonalized", label: "Not personalised" },
  { value: "personalized", label: "Personalised" }
] as const;

export function MoneySettings() {
  const navigation = useNavigation();
  const currency = useCurrency();
  return (
    <>
      <Section title="Money">
        <PickerField
          label="Currency"
          text={joinCaption(currency, currencyName(currency))}
          hint="For new entries, budgets, parties and invoices. Saved ones keep their own."
          onPress={() => navigation.navigate("Currency")}
        />
      </Section>
      <Section title="Ads">
        <Choice
          label="Ad consent"
          options={CONSENTS}
          hint="Ads are not personalised unless you choose it. What you save here is never shared."
          {...useSetting("adConsent")}
        />
      </Section>
    </>
  );
}
