import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createAccount } from './accounts';
import { API_PORT, REPOSITORY_DIRECTORY } from './environment';

export function createViewer(displayName = 'Demo Parent') {
    return createAccount({ displayName, role: 'viewer' });
}

/** Makes a link `dayCount` days older in the test server's database. The API has no route that changes an expiry. */
export async function backdateShareLink(linkId: string, dayCount: number) {
    const script = [
        'from datetime import timedelta',
        'from django.db import connection, models',
        'from creasebook.sharing.models import ShareLink',
        `connection.settings_dict["NAME"] += "_test_${API_PORT}"`,
        `ShareLink.objects.filter(id="${linkId}").update(expires_at=models.F("expires_at") - timedelta(days=${dayCount}))`,
    ].join('\n');
    await promisify(execFile)('poetry', ['-C', 'server', 'run', 'python', 'manage.py', 'shell', '--command', script], {
        cwd: REPOSITORY_DIRECTORY,
    });
}
