/** A denial reaches over "or" and "/", up to the next item: "no vanilla or toast, just lemon". */
const DENIED_TEXT =
  /\b(?:but )?(?:no|not|non|nor|neither|zero|without|lack(?:s|ing)?|absence)\b.*?(?=[,;.()\n&+|•]|\s[-–—]\s|\b(?:and|but|just|only|plus|then|with)\b|$)(?:but|just|only)?/g;
const TRAILING_DENIAL = /\p{L}+[ -](?:free|absent)\b/gu;

/** Lower-cases `text`, and replaces each denied part with a comma. */
export function removeDeniedAromas(text: string): string {
  return text.toLowerCase().replace(DENIED_TEXT, ',').replace(TRAILING_DENIAL, ',');
}
