import axios, { type AxiosRequestConfig } from 'axios';

export const httpClient = axios.create();

export async function sendRequest<T>(request: AxiosRequestConfig, options?: AxiosRequestConfig): Promise<T> {
  const response = await httpClient.request<T>({ ...request, ...options });
  return response.data;
}
