import { RestoreOffer, WelcomeLinks } from "../components/backup";
import { WelcomeLayout, WelcomeStart } from "../components/welcome";
import { useWelcomeController } from "../hooks/useWelcomeController";

export default function WelcomeScreen() {
  const { copy, hasCheckError, isChecking, checkAgain, startSetup } = useWelcomeController();
  return (
    <WelcomeLayout footer={<WelcomeLinks />}>
      {copy ? (
        <RestoreOffer copy={copy} onStartFresh={startSetup} />
      ) : (
        <WelcomeStart
          hasCheckError={hasCheckError}
          isChecking={isChecking}
          onCheckAgain={checkAgain}
          onStart={startSetup}
        />
      )}
    </WelcomeLayout>
  );
}
