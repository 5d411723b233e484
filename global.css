/* No base layer: its variables on every element slow each restyle, and nothing here uses them. */
@tailwind utilities;
