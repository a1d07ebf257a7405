/** `icon` is a FontAwesome 5 glyph name. */
export const SUGGESTED_TOPICS = [
  { label: "Ordering food", icon: "utensils" },
  { label: "Travel", icon: "plane" },
  { label: "Job interview", icon: "briefcase" },
  { label: "At the doctor", icon: "stethoscope" },
  { label: "Shopping", icon: "shopping-bag" },
  { label: "My weekend", icon: "coffee" },
];
