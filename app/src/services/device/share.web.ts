export async function shareText(text: string): Promise<boolean> {
  try {
    await navigator.share({text});
    return true;
  } catch (error) {
    const closedByCitizen = (error as Error).name === 'AbortError';
    return closedByCitizen;
  }
}
