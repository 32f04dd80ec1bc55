// SLOT
export const WidgetPreview = () => null;
