import { onAuthStateChanged, signInWithEmailAndPassword, type Auth } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { getErrorCode } from '../../src/core/errors/userMessage';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/demoLogins';

/** A bar below the app, shown while nobody is signed in. */
export function TestLoginPicker({ auth }: { auth: Auth }) {
  const [isSignedOut, setIsSignedOut] = useState(false);
  const [errorCode, setErrorCode] = useState<string | null>(null);

  useEffect(() => onAuthStateChanged(auth, user => setIsSignedOut(user === null)), [auth]);

  function signInAs(email: string): void {
    setErrorCode(null);
    signInWithEmailAndPassword(auth, email, DEMO_PASSWORD).catch(error =>
      setErrorCode(getErrorCode(error)),
    );
  }

  if (!isSignedOut) {
    return null;
  }
  return (
    <aside className="test-logins" aria-label="Development tools">
      <label htmlFor="test-login">Test login</label>
      <select id="test-login" value="" onChange={event => signInAs(event.target.value)}>
        <option value="" disabled>
          Choose an account…
        </option>
        {DEMO_LOGINS.map(({ label, email }) => (
          <option key={email} value={email}>
            {label}
          </option>
        ))}
      </select>
      {errorCode !== null && <span role="alert">Sign-in failed: {errorCode}</span>}
    </aside>
  );
}
