import type { ReactNode } from "react";
import { View } from "react-native";

import { Caption, Text } from "../../../components/Text";
import { TextLink } from "../../../components/TextLink";
import { useTexts } from "../../../i18n";
import { formatMoney, formatShare } from "../../../i18n/format";
import type { PickedPrice } from "../../../navigation/routes";
import { type Breakdown, breakDown } from "../../../pricing/breakdown";
import type { Cents } from "../../../pricing/units";
import { layout, space, themedStyles } from "../../../theme";

interface OwnPriceLineProps {
  shown: Breakdown;
  toSave: Cents;
  lastPicked: Cents;
  saved: Cents;
  onPick: (picked: PickedPrice) => void;
}

/** The price that the user charges, where it is not the one shown, and which of them Save takes. */
export function OwnPriceLine({
  shown,
  toSave,
  lastPicked,
  saved,
  onPick,
}: OwnPriceLineProps): ReactNode {
  const t = useTexts();
  const styles = useStyles();
  const keepsOwn = toSave !== shown.price;
  const own = [toSave, lastPicked, saved].find((price) => price !== shown.price);
  if (!own) return null;

  const { margin } = breakDown(shown.sale, own);
  return (
    <View
      collapsable={false}
      aria-live="polite"
      style={[layout.spread, styles.line]}
      testID="own-price"
    >
      <View style={layout.lead}>
        <Text variant={keepsOwn ? "strong" : "strongCaption"}>
          {`${own === saved ? t.ownPrice.saved : t.ownPrice.yours} ${formatMoney(own)} · ${formatShare(margin)}`}
        </Text>
        <Caption>{keepsOwn ? t.ownPrice.kept : t.ownPrice.replaced}</Caption>
      </View>
      {keepsOwn ? (
        <TextLink
          label={t.result.use(shown.price)}
          onPress={() => onPick({ price: shown.price })}
          testID="price-accept"
        />
      ) : (
        <TextLink
          label={t.ownPrice.keep}
          onPress={() => onPick({ price: own })}
          testID="price-keep"
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    marginTop: -space.xs,
    marginBottom: space.sm,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
