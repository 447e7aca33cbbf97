import helmet from 'helmet';

export function createSecurityHeaders({ publicUrl }) {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', publicUrl],
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
    // Images are embedded by link previews and other origins.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
}
