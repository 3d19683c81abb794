FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci --no-audit \
  && npm pack \
  && npm install --global --no-audit --prefix /opt/mietfluss ./mietfluss-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /opt/mietfluss /opt/mietfluss
ENV PATH=/opt/mietfluss/bin:$PATH NODE_ENV=production MIETFLUSS_HOST=0.0.0.0 PORT=4004
USER 1000:1000
EXPOSE 4004
ENTRYPOINT ["mietfluss"]
