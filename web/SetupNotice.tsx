/** Replaces the app in a build that names no Firebase project. */
export function SetupNotice() {
  return (
    <main className="setup-notice">
      <img src="/logo.svg" alt="" width={48} height={48} />
      <h1>Brewslip isn’t set up yet</h1>
      <p>
        This copy isn’t connected to a Firebase project. Enter the project’s <code>apiKey</code>,{' '}
        <code>projectId</code> and <code>appId</code> in <code>firebase-project.json</code>, then
        run <code>npm run build</code> again.
      </p>
    </main>
  );
}
