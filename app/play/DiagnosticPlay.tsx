export function DiagnosticPlay(_: { childId: string; assessmentId: string }) {
  return null;
}
