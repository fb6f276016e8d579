export const TasteCards: () => null = () => null;
