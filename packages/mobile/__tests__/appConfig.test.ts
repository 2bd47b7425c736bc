import createConfig from '../app.config';

function setEnvironment(variables: { NODE_ENV: string; EXPO_PUBLIC_API_URL: string }) {
    Object.assign(process.env, variables);
}

describe('the app config', () => {
    it('refuses a missing API URL', () => {
        setEnvironment({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: '' });

        expect(createConfig).toThrow("EXPO_PUBLIC_API_URL must be the API's absolute URL");
    });

    it('refuses an HTTP API URL in a release build', () => {
        setEnvironment({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'http://api.example.com' });

        expect(createConfig).toThrow('EXPO_PUBLIC_API_URL must use https');
    });

    it('accepts an HTTP API URL in a development build', () => {
        setEnvironment({ NODE_ENV: 'development', EXPO_PUBLIC_API_URL: 'http://localhost:8000' });

        expect(createConfig().name).toBe('Creasebook');
    });
});
