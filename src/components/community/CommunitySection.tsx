export const CommunitySection: () => null = () => null;
