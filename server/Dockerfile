FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY cmd cmd
COPY internal internal
COPY migrations migrations
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /duedam ./cmd/duedam

# This image has CA certificates, a writable /tmp and no shell, and runs as an unprivileged user.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /duedam /duedam
EXPOSE 8080
ENTRYPOINT ["/duedam"]
CMD ["serve"]
