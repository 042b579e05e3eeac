import { router } from 'expo-router';

export const openItem = (id) => router.navigate(`/item/${id}`);

/** `params` are those of `app/item/form.js`. */
export const openItemForm = (params) => router.navigate({ pathname: '/item/form', params });
