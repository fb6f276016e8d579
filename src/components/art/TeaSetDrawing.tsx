export const TeaSetDrawing: (props: { size: number }) => null = () => null;
