/** The composer's props for this platform. A phone's input grows by itself. */
export const typingProps = () => ({ style: { minHeight: 48, maxHeight: 132 } });
