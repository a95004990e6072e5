/** A spare history entry takes the browser's back button, and is put back each time that it is used. */
export function guardBack(onBack: () => void): () => void {
  const addSpareEntry = () => history.pushState(null, '');
  function stay() {
    addSpareEntry();
    onBack();
  }
  addSpareEntry();
  addEventListener('popstate', stay);
  return () => removeEventListener('popstate', stay);
}
