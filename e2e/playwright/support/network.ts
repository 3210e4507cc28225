import type { BrowserContext } from '@playwright/test'

/** The preview's API server listens on a port that the system chooses. */
const API_URL_PATTERN = /^(http|ws):\/\/127\.0\.0\.1:\d+\/api\/(workspaces|samples)\b/

/**
 * Airplane mode, except for the preview's two servers, which stand in for the phone's own code and
 * storage. Returns a list that receives the URL of each blocked request.
 */
export async function blockExternalRequests(
  context: BrowserContext,
  pageUrl: string,
): Promise<string[]> {
  const blockedUrls: string[] = []
  const isExternal = (url: URL) =>
    url.host !== new URL(pageUrl).host && !API_URL_PATTERN.test(url.href)

  await context.route(isExternal, route => {
    blockedUrls.push(route.request().url())
    return route.abort('internetdisconnected')
  })
  await context.routeWebSocket(isExternal, socket => {
    blockedUrls.push(socket.url())
    return socket.close()
  })
  return blockedUrls
}
