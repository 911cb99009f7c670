import type React from 'react';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

/** The element that hides the app's content, or null while the content may be seen. */
export const CoverContext = createContext<React.ReactNode>(null);

/** Hides `children` behind the current cover. Each native modal is a separate window and needs one. */
export const Coverable: React.FC<React.PropsWithChildren> = ({ children }) => {
  const cover = useContext(CoverContext);
  return (
    <>
      <View aria-hidden={cover !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {cover !== null && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});
