import { createContext, useCallback, useContext, useState, type PropsWithChildren } from 'react';
import { AppText } from '../components/basic/AppText';
import { Button } from '../components/basic/Button';
import { Row } from '../components/layout/Flex';
import { Sheet, SheetBody } from '../components/overlays/Sheet';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type OpenRequest = ConfirmationRequest & { resolve(isConfirmed: boolean): void };

const ConfirmationContext = createContext<(request: ConfirmationRequest) => Promise<boolean>>(
  async () => false,
);

/** Returns the function that asks a question and resolves true when the user confirms. */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}

export function ConfirmationProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<OpenRequest | null>(null);
  const requestConfirmation = useCallback(
    (newRequest: ConfirmationRequest) =>
      new Promise<boolean>(resolve => setRequest({ ...newRequest, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Sheet title={request.title} onClose={() => closeDialog(false)}>
          <SheetBody>
            <AppText color="secondaryText">{request.message}</AppText>
            <Row wrap>
              <Button
                isExpanded
                variant="secondary"
                label={request.cancelLabel ?? 'Cancel'}
                onPress={() => closeDialog(false)}
              />
              <Button
                isExpanded
                variant={request.isDestructive ? 'danger' : 'primary'}
                label={request.confirmLabel}
                onPress={() => closeDialog(true)}
              />
            </Row>
          </SheetBody>
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
