# This image has never been built. See docs/server.md.
# From the repository's root: docker build -f deploy/Dockerfile -t vanbook .

# The full image has the compiler that SQLite needs where there is no prebuilt binary.
FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack && npm install --prefix /opt/vanbook ./vanbook-*.tgz

FROM node:20-bookworm-slim
COPY --from=build /opt/vanbook /opt/vanbook
RUN install -d -o node -g node -m 700 /data /backups
ENV PATH=/opt/vanbook/node_modules/.bin:$PATH \
    NODE_ENV=production \
    HOST=0.0.0.0 \
    PORT=3000 \
    VANBOOK_DATA_DIR=/data \
    VANBOOK_BACKUP_DIR=/backups
USER node
VOLUME ["/data", "/backups"]
EXPOSE 3000
HEALTHCHECK --start-period=1m \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(answer => process.exit(answer.ok ? 0 : 1))"]
# A key made inside the container would be lost with it.
ENTRYPOINT ["sh", "-c", ": \"${VANBOOK_KEY:?must be set. Make one with: openssl rand -hex 32}\"; exec vanbook \"$@\"", "vanbook"]
