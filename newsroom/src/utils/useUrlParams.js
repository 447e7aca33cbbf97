import { useSearchParams } from 'react-router';

/** Returns `[params, updateParams]` for the query string. An empty value removes its parameter. */
export function useUrlParams() {
  const [searchParams, setSearchParams] = useSearchParams();
  const params = Object.fromEntries(searchParams);
  function updateParams(changes) {
    const entries = Object.entries({ ...params, ...changes }).filter(([, value]) => value);
    setSearchParams(entries, { replace: true });
  }
  return [params, updateParams];
}
