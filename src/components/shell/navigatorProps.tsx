export const tabsProps = { screenOptions: { headerShown: false } };

export const stackProps = tabsProps;
