import { Fragment, type ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';

import { SCRIM_COLOR } from './useSystemColors';

interface OpenSheet {
  element: ReactElement;
  dismiss: () => void;
}

const useSheetStack = create<OpenSheet[]>(() => []);

/** Shows a sheet above the app, and resolves with the value passed to `close`. Android's Back gives `dismissResult`. */
export function presentSheet<Result>(
  dismissResult: Result,
  renderSheet: (close: (result: Result) => void) => ReactElement,
): Promise<Result> {
  return new Promise((resolve) => {
    const sheet: OpenSheet = { element: renderSheet(closeSheet), dismiss: () => closeSheet(dismissResult) };
    function closeSheet(result: Result): void {
      useSheetStack.setState((sheets) => sheets.filter((openSheet) => openSheet !== sheet), true);
      resolve(result);
    }
    useSheetStack.setState((sheets) => [...sheets, sheet], true);
  });
}

export function SheetHost(): ReactElement | null {
  const sheets = useSheetStack();
  const sheet = sheets.at(-1);
  if (!sheet) return null;
  const content = (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <Fragment key={sheets.length}>{sheet.element}</Fragment>
    </KeyboardAvoidingView>
  );
  // iOS cannot present a Modal from the root view while a modal route is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={sheet.dismiss}>
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', paddingTop: 56, backgroundColor: SCRIM_COLOR },
});
