import { AuthRequest, exchangeCodeAsync, makeRedirectUri, ResponseType } from 'expo-auth-session';
import { Platform } from 'react-native';
import { appId } from '../constants/appId.json';

const ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Asks Google who the person is. Resolves to an id token, or to null if they change their mind. */
export async function askGoogle({ clientId, endpoints = ENDPOINTS }, nonce) {
  // A web client can't trade a code without its secret, so it is given the token directly.
  const isWeb = Platform.OS === 'web';
  const redirectUri = makeRedirectUri({ native: `${appId}:/oauthredirect` });
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    responseType: isWeb ? ResponseType.IdToken : ResponseType.Code,
    usePKCE: !isWeb,
    extraParams: { nonce },
  });

  const { type, params, error } = await request.promptAsync(endpoints);
  if (type === 'error' && params.error !== 'access_denied') throw error;
  if (type !== 'success') return null;
  if (isWeb) return params.id_token;

  const extraParams = { code_verifier: request.codeVerifier };
  const tokens = await exchangeCodeAsync(
    { clientId, redirectUri, code: params.code, extraParams },
    endpoints,
  );
  return tokens.idToken;
}
