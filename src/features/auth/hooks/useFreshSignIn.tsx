import { useState } from 'react';

import { getErrorCode } from '@/api/errors';

import { FreshSignInSheet } from '../components/FreshSignInSheet';

/**
 * `run(request)` sends a request and, if the server wants a fresh sign-in, asks for one and sends it again.
 * Render `sheet` in the topmost screen or sheet, because iOS presents a sheet only from there.
 */
export function useFreshSignIn() {
  const [prompt, setPrompt] = useState<{ resolve: (isConfirmed: boolean) => void } | null>(null);

  async function run<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    try {
      return await sendRequest();
    } catch (error) {
      if (getErrorCode(error) !== 'fresh_sign_in_required') throw error;
      const isConfirmed = await new Promise<boolean>((resolve) => setPrompt({ resolve }));
      setPrompt(null);
      if (!isConfirmed) throw error;
      return sendRequest();
    }
  }

  return { run, sheet: prompt && <FreshSignInSheet onClose={prompt.resolve} /> };
}
