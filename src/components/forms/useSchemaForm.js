import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** react-hook-form's `useForm`, validated by the zod `schema` that the server also applies. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
