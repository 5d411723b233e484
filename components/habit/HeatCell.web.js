/** A bare element, since a browser draws 182 of these faster than the library's own. */
export default function HeatCell({ testID, onPress, ...props }) {
  return <rect data-testid={testID} onClick={onPress} {...props} />;
}
