export const AccountSection: () => null = () => null;
